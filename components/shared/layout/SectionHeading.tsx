import { AppText } from '../AppText';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="heading" role="heading" className="pt-2">
      {title}
    </AppText>
  );
}
