import { View } from 'react-native';

import { formatReadingTime, parseModuleBody, type ModuleBlock } from '../../domain/learning/module-body';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/layout/Card';
import { HeroCard } from '../shared/layout/HeroCard';
import { SectionHeading } from '../shared/layout/SectionHeading';

function Block({ type, text }: ModuleBlock) {
  if (type === 'heading') return <SectionHeading title={text} />;
  if (type === 'paragraph') return <AppText color="textSecondary">{text}</AppText>;
  return (
    <View className="flex-row gap-3 pl-1">
      <View className="mt-2 h-1.5 w-1.5 rounded-full bg-brandText" />
      <AppText color="textSecondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

interface ModuleArticleProps {
  title: string;
  body: string;
  isComplete?: boolean;
}

/** A module as a chef reads it, and as staff preview it. */
export function ModuleArticle({ title, body, isComplete = false }: ModuleArticleProps) {
  return (
    <>
      <HeroCard gradient={isComplete ? 'success' : 'brand'}>
        <AppText variant="label" color="onFill">
          {isComplete ? 'Completed' : formatReadingTime(body)}
        </AppText>
        <AppText variant="display" color="onFill" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          {isComplete
            ? 'Venues see this badge on your profile.'
            : 'Finish it to earn a badge for your profile.'}
        </AppText>
      </HeroCard>
      <Card>
        {parseModuleBody(body).map((block, index) => (
          <Block key={index} {...block} />
        ))}
      </Card>
    </>
  );
}
