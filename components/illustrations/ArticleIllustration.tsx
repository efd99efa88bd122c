import type { ReactElement } from 'react';

import { ARTICLE_OBJECTS } from '@/components/illustrations/article-objects';
import { RabbitScene } from '@/components/illustrations/RabbitScene';
import {
  BROWN_LOP,
  BROWN_REX,
  FAWN_LIONHEAD,
  FAWN_LOP,
  GINGER_DUTCH,
} from '@/components/illustrations/scene-appearances';
import type { ColorToken } from '@/constants/colors';
import type { ArticleId } from '@/constants/resources/article-types';
import type { RabbitAppearance } from '@/lib/rabbits/rabbit-appearance';

const APPEARANCES: Record<ArticleId, RabbitAppearance> = {
  diet: FAWN_LOP,
  housing: BROWN_REX,
  grooming: FAWN_LIONHEAD,
  handling: GINGER_DUTCH,
  'gi-stasis': BROWN_LOP,
  droppings: GINGER_DUTCH,
  teeth: BROWN_REX,
  heat: BROWN_LOP,
  vaccination: FAWN_LIONHEAD,
  bonding: FAWN_LOP,
  'body-language': GINGER_DUTCH,
};

interface ArticleIllustrationProps {
  articleId: ArticleId;
  color: ColorToken;
  width: number;
}

export function ArticleIllustration({
  articleId,
  color,
  width,
}: ArticleIllustrationProps): ReactElement {
  return (
    <RabbitScene appearance={APPEARANCES[articleId]} color={color} width={width}>
      {ARTICLE_OBJECTS[articleId]}
    </RabbitScene>
  );
}
