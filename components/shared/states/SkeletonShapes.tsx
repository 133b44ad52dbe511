import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

function Bar({ className }: { className: string }) {
  return <View className={clsx('rounded-full bg-skeleton', className)} />;
}

function TitleRow({ hasAvatar = false, children }: { hasAvatar?: boolean; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={clsx('bg-skeleton', hasAvatar ? 'h-16 w-16 rounded-full' : 'h-12 w-12 rounded-input')}
      />
      <View className="flex-1 gap-2">
        <Bar className="h-4 w-3/5" />
        <Bar className="h-3 w-4/5" />
      </View>
      {children}
    </View>
  );
}

function SummaryCard() {
  return (
    <Card>
      <TitleRow>
        <Bar className="h-6 w-16" />
      </TitleRow>
      <Bar className="h-3 w-4/5" />
      <Bar className="h-6 w-24" />
    </Card>
  );
}

function RowCard() {
  return (
    <Card>
      <TitleRow />
    </Card>
  );
}

function SectionCard() {
  return (
    <Card>
      <Bar className="h-3 w-20" />
      {['w-2/5', 'w-3/5', 'w-1/2'].map((widthClass) => (
        <View key={widthClass} className="flex-row justify-between py-1">
          <Bar className={clsx('h-3.5', widthClass)} />
          <Bar className="h-3.5 w-14" />
        </View>
      ))}
    </Card>
  );
}

function ProfileCard() {
  return (
    <Card>
      <TitleRow hasAvatar />
    </Card>
  );
}

function StatsCard() {
  return (
    <Card>
      <View className="flex-row justify-around">
        {[0, 1, 2].map((index) => (
          <View key={index} className="items-center gap-2">
            <Bar className="h-5 w-10" />
            <Bar className="h-3 w-16" />
          </View>
        ))}
      </View>
    </Card>
  );
}

function MenuCard() {
  return (
    <Card>
      <TitleRow />
      <Divider />
      <TitleRow />
      <Divider />
      <TitleRow />
    </Card>
  );
}

function FieldsCard() {
  return (
    <Card>
      {['w-24', 'w-16'].map((widthClass) => (
        <View key={widthClass} className="gap-2">
          <Bar className={clsx('h-3', widthClass)} />
          <View className="min-h-control rounded-input bg-skeleton" />
        </View>
      ))}
    </Card>
  );
}

function HeroBlock() {
  return <View className="h-[110px] rounded-hero bg-skeleton" />;
}

function Exchange() {
  return (
    <View className="gap-3">
      <View className="h-16 w-3/4 rounded-card rounded-bl-md bg-skeleton" />
      <View className="h-11 w-3/5 self-end rounded-card rounded-br-md bg-skeleton" />
      <View className="h-11 w-2/5 rounded-card rounded-bl-md bg-skeleton" />
    </View>
  );
}

/** The blocks of each shape, from top to bottom. */
export const SKELETON_SHAPES = {
  cards: [SummaryCard, SummaryCard, SummaryCard],
  rows: [RowCard, RowCard, RowCard, RowCard],
  section: [SectionCard],
  detail: [SummaryCard, SectionCard, SectionCard],
  profile: [ProfileCard, StatsCard, MenuCard],
  hero: [HeroBlock],
  dashboard: [HeroBlock, MenuCard],
  form: [FieldsCard, FieldsCard],
  thread: [Exchange, Exchange],
};

export type SkeletonShape = keyof typeof SKELETON_SHAPES;
