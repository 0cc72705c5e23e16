import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Touchable} from '../../../components/Touchable';

const COLUMN_CLASSES = {5: 'basis-[19%]', 6: 'basis-[16%]'};

interface OptionGridProps {
  /** The accessible name of the group. */
  label: string;
  /** A narrow screen gets fewer columns, to keep the minimum touch target. */
  maxColumnCount: keyof typeof COLUMN_CLASSES;
  options: {
    value: string;
    label: string;
    backgroundColor: string;
    content: ReactNode;
  }[];
  value: string;
  onChange: (value: string) => void;
}

export function OptionGrid({
  label,
  maxColumnCount,
  options,
  value,
  onChange,
}: OptionGridProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="-m-[3px] flex-row flex-wrap">
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`h-target min-w-target grow rounded-field p-[3px] ${COLUMN_CLASSES[maxColumnCount]}`}>
          <View
            className="flex-1 items-center justify-center rounded-tile"
            style={{backgroundColor: option.backgroundColor}}>
            {option.content}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
