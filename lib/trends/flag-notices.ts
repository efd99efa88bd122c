import type { Rabbit } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/format/duration';
import { formatList, joinDetails } from '@/lib/format/text';
import { listCurrentFlags, type TrendFlag } from '@/lib/trends/flags';
import type { RabbitHistory } from '@/lib/trends/history';
import {
  describeChange,
  describeSpan,
  FEEDING_FLAG_TITLE,
  formatPercentChange,
  type TrendTextContext,
} from '@/lib/trends/trend-text';
import { formatWeight } from '@/lib/units/weight';

/** The most serious first. */
const FLAG_CATEGORIES = ['loss', 'feeding', 'gain'] as const;

export type FlagCategory = (typeof FLAG_CATEGORIES)[number];

interface NoticeText {
  title: string;
  subtitle: string;
}

export interface FlagNotice extends NoticeText {
  rabbit: Rabbit;
  category: FlagCategory;
  /** A short form without the rabbit's name. */
  summary: string;
}

/** One row on Today, however many rabbits have a flag of its category. */
export interface FlagNoticeGroup extends NoticeText {
  category: FlagCategory;
  notices: FlagNotice[];
}

export const CATEGORY_BY_FLAG_KIND: Record<TrendFlag['kind'], FlagCategory> = {
  rapidLoss: 'loss',
  gradualLoss: 'loss',
  rapidGain: 'gain',
  feeding: 'feeding',
};

export const FLAG_CATEGORY_DETAILS = {
  loss: { label: 'Weight loss', icon: 'trending-down' },
  gain: { label: 'Weight gain', icon: 'trending-up' },
  feeding: { label: FEEDING_FLAG_TITLE, icon: 'carrot' },
} as const;

const MAX_NAME_COUNT = 3;

function describeFlag(
  flag: TrendFlag,
  { name }: Rabbit,
  now: number,
  context: TrendTextContext,
): Pick<FlagNotice, 'title' | 'subtitle' | 'summary'> {
  if (flag.kind === 'feeding') {
    const summary = `Last logged ${formatTimeAgo(flag.lastFeedingAt, now)}`;
    return { title: FEEDING_FLAG_TITLE, subtitle: joinDetails([name, summary]), summary };
  }
  const isGain = flag.kind === 'rapidGain';
  const change = `${formatPercentChange(flag, context)} ${describeSpan(flag)}`;
  const weights = [flag.start, flag.end].map(({ grams }) => formatWeight(grams, context.units));
  return {
    title: `${name} ${isGain ? 'gained' : 'lost'} ${change}`,
    subtitle: isGain ? weights.join(' to ') : `${weights.join(' to ')}. Call your vet.`,
    summary: describeChange(flag, context),
  };
}

/** Returns "Clover, Pepper and 18 more". */
function formatNames(notices: readonly FlagNotice[]): string {
  const names = notices.map(({ rabbit }) => rabbit.name);
  if (names.length <= MAX_NAME_COUNT) return formatList(names);
  const shownNames = names.slice(0, MAX_NAME_COUNT - 1);
  return formatList([...shownNames, `${names.length - shownNames.length} more`]);
}

export function listFlagNoticeGroups(
  histories: readonly RabbitHistory[],
  now: number,
  context: TrendTextContext,
): FlagNoticeGroup[] {
  const allNotices = histories.flatMap((history) =>
    listCurrentFlags(history, now, context.formatter.timeZone).map((flag) => ({
      ...describeFlag(flag, history.rabbit, now, context),
      rabbit: history.rabbit,
      category: CATEGORY_BY_FLAG_KIND[flag.kind],
    })),
  );
  return FLAG_CATEGORIES.flatMap((category) => {
    const notices = allNotices.filter((notice) => notice.category === category);
    const [firstNotice] = notices;
    if (!firstNotice) return [];
    const { title, subtitle } =
      notices.length === 1
        ? firstNotice
        : { title: FLAG_CATEGORY_DETAILS[category].label, subtitle: formatNames(notices) };
    return { category, title, subtitle, notices };
  });
}
