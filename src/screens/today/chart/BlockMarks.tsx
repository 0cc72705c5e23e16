import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';

import {getEndMinute} from '../../../guidance';
import {useCategoriesById} from '../../../hooks/categories/useCategories';
import {useAppTheme} from '../../../themes/appTheme';
import {getTintColors} from '../../../themes/tones';
import type {PlanBlock} from '../../../types/records';
import {parseTime} from '../../../utils/dates';
import {type ChartScale, getX, PLOT_BOTTOM} from './chartScale';
import {BLOCK_MARK_HEIGHT} from './markStyles';

const MIN_MARK_WIDTH = 4;
const MARK_GAP = 1;

interface BlockMarksProps {
  blocks: readonly PlanBlock[];
  scale: ChartScale;
}

export function BlockMarks({blocks, scale}: BlockMarksProps): ReactElement {
  const theme = useAppTheme();
  const categoriesById = useCategoriesById();
  return (
    <>
      {blocks.map(block => {
        const category = categoriesById[block.categoryId];
        const startX = getX(scale, parseTime(block.start));
        const width = getX(scale, getEndMinute(block)) - startX - MARK_GAP;
        return (
          category &&
          block.status !== 'skipped' && (
            <Rect
              key={block.id}
              x={startX}
              y={PLOT_BOTTOM + 5}
              width={Math.max(MIN_MARK_WIDTH, width)}
              height={BLOCK_MARK_HEIGHT}
              rx={3}
              fill={getTintColors(category.colour, theme).foreground}
            />
          )
        );
      })}
    </>
  );
}
