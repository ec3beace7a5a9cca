import { renderToStaticMarkup } from 'react-dom/server';
import { translatorFor } from '@/lib/i18n/catalogues';
import type { Language, TextKey } from '@/lib/i18n/translate';
import { EmptyNote } from '@/web/ui/EmptyNote';
import { NATIVE_REDIRECT, WEB_REDIRECT_PATH, type SignInNoticeName } from '../auth/signIn';
import { Head } from './Document';

export const NOTICE_TEXTS = {
  expired: 'account.signInExpired',
  unavailable: 'account.providerUnavailable',
  'sign-out': 'account.page.signOutManually',
} satisfies Record<SignInNoticeName, TextKey>;

interface Props {
  language: Language;
  message: string;
}

/** The server does not know which app started the sign-in, so the page links to both. */
function SignInNotice({ language, message }: Props) {
  const t = translatorFor(language);
  return (
    <html lang={language}>
      <Head title={t('common.appName')} />
      <body>
        <main className="site">
          <EmptyNote as="h1" title={t('common.appName')} message={message}>
            <a className="button primary" href={NATIVE_REDIRECT}>
              {t('account.page.openApp')}
            </a>
            <a className="button" href={WEB_REDIRECT_PATH}>
              {t('account.page.openWebApp')}
            </a>
          </EmptyNote>
        </main>
      </body>
    </html>
  );
}

export const renderSignInNotice = (props: Props) =>
  `<!doctype html>${renderToStaticMarkup(<SignInNotice {...props} />)}`;
