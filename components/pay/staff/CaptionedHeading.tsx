import { AppText } from '../../shared/AppText';
import { SectionHeading } from '../../shared/layout/SectionHeading';

interface CaptionedHeadingProps {
  title: string;
  caption: string;
  listedCount: number;
  totalCount: number;
}

/** The heading of a list that may show only its oldest `listedCount` items. */
export function CaptionedHeading({ title, caption, listedCount, totalCount }: CaptionedHeadingProps) {
  return (
    <>
      <SectionHeading title={title} />
      <AppText variant="caption" color="textSecondary" className="-mt-2">
        {caption}
        {listedCount < totalCount && ` · showing the oldest ${listedCount}`}
      </AppText>
    </>
  );
}
