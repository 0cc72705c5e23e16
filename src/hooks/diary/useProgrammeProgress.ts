import {useMemo} from 'react';

import {getProgrammeProgress, type ProgrammeProgress} from '../../guidance';
import {useToday} from '../clock/useToday';
import {useGuidanceDiary} from '../entries/useGuidanceDiary';

export function useProgrammeProgress(): ProgrammeProgress | null {
  const diary = useGuidanceDiary();
  const today = useToday();
  return useMemo(() => getProgrammeProgress(diary, today), [diary, today]);
}
