import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FieldError} from '../../../components/FieldError';
import {Touchable} from '../../../components/Touchable';
import {useDayFormatter} from '../../../hooks/formatting/useDayFormatter';
import {useTimeFormatter} from '../../../hooks/formatting/useTimeFormatter';
import {useAppTheme} from '../../../themes/appTheme';
import {getLocalDate, getLocalMinuteOfDay} from '../../../utils/dates';
import {EntryTimeEditor, type EntryTimeEditorProps} from './EntryTimeEditor';

interface EntryTimeFieldProps extends Omit<EntryTimeEditorProps, 'timeLabel'> {
  kind: 'pain' | 'activity';
  /** True while `value` follows the clock. */
  isAutomatic: boolean;
  errorMessage?: string;
}

export function EntryTimeField({
  kind,
  value,
  isAutomatic,
  onChange,
  errorMessage,
}: EntryTimeFieldProps): ReactElement {
  const {t} = useTranslation(['logging', 'common']);
  const formatDay = useDayFormatter();
  const formatTime = useTimeFormatter();
  const {colors} = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const actionLabel = t(
    isExpanded ? 'common:actions.done' : 'common:actions.change',
  );
  const summary = t(
    isAutomatic ? `${kind}.automaticTime` : `${kind}.chosenTime`,
    {
      day: formatDay(getLocalDate(value.timestamp, value.utcOffsetMin)),
      time: formatTime(
        getLocalMinuteOfDay(value.timestamp, value.utcOffsetMin),
      ),
    },
  );

  return (
    <View className="gap-2">
      <Touchable
        label={`${summary}, ${actionLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-button flex-row flex-wrap items-center justify-between gap-x-2 rounded-field px-3.5 py-2"
        style={{backgroundColor: colors.surfaceVariant}}>
        <View className="min-h-[38px] max-w-full flex-row items-center gap-2.5">
          <View>
            <Clock size={20} color={colors.text} />
          </View>
          <AppText className="shrink">{summary}</AppText>
        </View>
        <AppText variant="secondaryLabel" color="primary">
          {actionLabel}
        </AppText>
      </Touchable>
      <FieldError message={errorMessage} />
      {isExpanded && (
        <EntryTimeEditor
          timeLabel={t(`${kind}.timeLabel`)}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
}
