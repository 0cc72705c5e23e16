import {type Control, useForm} from 'react-hook-form';

import {parseDuration} from '../../../components/form/durationRules';
import type {BlockChange} from '../../../guidance';
import {parseTime, serializeTime} from '../../../utils/dates';

type BlockTiming = Required<BlockChange>;

export interface BlockFormValues {
  duration: string;
  startMinute: number;
}

interface BlockForm {
  control: Control<BlockFormValues>;
  /** Null while the typed duration is invalid. */
  timing: BlockTiming | null;
}

export function useBlockForm(initialTiming: BlockTiming): BlockForm {
  const {control, watch} = useForm<BlockFormValues>({
    mode: 'onChange',
    defaultValues: {
      duration: String(initialTiming.durationMin),
      startMinute: parseTime(initialTiming.start),
    },
  });
  const {duration, startMinute} = watch();
  const durationMin = parseDuration(duration);
  return {
    control,
    timing:
      durationMin === null
        ? null
        : {start: serializeTime(startMinute), durationMin},
  };
}
