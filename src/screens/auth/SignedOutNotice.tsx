import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import type {SignedOutReason} from '../../services/session/SessionState';

export function SignedOutNotice({
  reason,
}: {
  reason: SignedOutReason;
}): ReactElement {
  const {t} = useTranslation();
  if (reason.kind === 'accountDeleted') {
    return (
      <Notice
        tone="info"
        title={t('auth.deleted.title')}
        message={t('auth.deleted.message')}
      />
    );
  }
  const {authProvider, loginId} = reason.user;
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('auth.expired.title')}
      message={
        authProvider === 'password'
          ? t('auth.expired.password', {loginId})
          : t('auth.expired.provider', {
              provider: t(`auth.providers.${authProvider}`),
            })
      }
    />
  );
}
