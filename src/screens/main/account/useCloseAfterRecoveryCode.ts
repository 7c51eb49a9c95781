import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from '../../../components/Toast';
import {useSession} from '../../../context/useSession';

/**
 * Returns a function that closes the screen with a toast once no recovery code is pending.
 * An earlier toast would expire unseen under the code's modal.
 */
export function useCloseAfterRecoveryCode(): (message: string) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const session = useSession();
  const [message, setMessage] = useState<string | null>(null);
  const canClose =
    session.status === 'signedIn' && session.pendingRecoveryCode === null;

  useEffect(() => {
    if (message !== null && canClose) {
      showToast(message);
      navigation.goBack();
    }
  }, [message, canClose, navigation, showToast]);

  return setMessage;
}
