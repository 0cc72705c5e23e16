import {getTimeZone, uses24HourClock} from 'react-native-localize';

import type {DeviceLocale} from '../types/adapters';

export const deviceLocale: DeviceLocale = {getTimeZone, uses24HourClock};
