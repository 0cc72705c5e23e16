import {useNavigation} from '@react-navigation/native';

import {useSignIn} from '../../hooks/account/useSignIn';
import {normalizeEmail} from '../../utils/textInput';

/** Returns a function that requests a code for `email`, then opens the screen that takes it. */
export function useStartCodeSignIn(): (email: string) => Promise<void> {
  const navigation = useNavigation();
  const {requestCode} = useSignIn();

  return async email => {
    await requestCode(email);
    navigation.navigate('CodeSignIn', {email: normalizeEmail(email)});
  };
}
