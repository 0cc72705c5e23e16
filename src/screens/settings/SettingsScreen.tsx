import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useSheet} from '../../components/sheet/useSheet';
import {useUser} from '../../hooks/account/useUser';
import {useDiaryExport} from '../../hooks/export/useDiaryExport';
import {RemindersCard} from './components/RemindersCard';
import {SignOutSheet} from './components/SignOutSheet';
import {SyncStatusRow} from './components/SyncStatusRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {navigate} = useNavigation();
  const user = useUser();
  const {isExporting, startExport} = useDiaryExport();
  const signOutSheet = useSheet();

  return (
    <Screen title={t('title')} subtitle={user?.email}>
      <RemindersCard />
      <Card isList>
        <ListRow
          icon={Target}
          title={t('goals')}
          onPress={() => navigate('Goals')}
        />
        <ListRow
          icon={Shapes}
          title={t('categories')}
          onPress={() => navigate('Categories')}
        />
        <ListRow
          icon={Palette}
          title={t('appearance.title')}
          onPress={() => navigate('Appearance')}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={KeyRound}
          title={t('password.title')}
          onPress={() => navigate('Password')}
        />
        <SyncStatusRow onPress={() => navigate('SyncStatus')} />
        <ListRow
          icon={Download}
          title={t('export.title')}
          subtitle={isExporting ? t('export.preparing') : undefined}
          onPress={startExport}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={Siren}
          title={t('urgentHelp.title')}
          onPress={() => navigate('UrgentHelp')}
        />
        <ListRow
          icon={Stethoscope}
          title={t('disclaimer.title')}
          onPress={() => navigate('Disclaimer')}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={LogOut}
          title={t('signOut.title')}
          onPress={() => signOutSheet.open({})}
        />
        <ListRow
          icon={Trash}
          color="trigger"
          title={t('deleteAccount.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      <AppText variant="secondary" className="py-1 text-center">
        {t('version', {version})}
      </AppText>
      {signOutSheet.params && <SignOutSheet sheet={signOutSheet} />}
    </Screen>
  );
}
