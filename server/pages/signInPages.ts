import { Router } from 'express';
import { pickLanguage } from '@/lib/i18n/languages';
import { translatorFor } from '@/lib/i18n/catalogues';
import { getProviderSignOutUrl, NOTICE_PATH } from '../auth/signIn';
import type { Context } from '../context';
import { NOTICE_TEXTS, renderSignInNotice } from './SignInNotice';

/** The sign-in and sign-out addresses that a person sees in a browser. None answers with JSON. */
export function signInPageRoutes(context: Context) {
  const router = Router().get('/auth/provider/signout', async (_request, response) => {
    response.redirect(await getProviderSignOutUrl(context));
  });

  for (const [name, textKey] of Object.entries(NOTICE_TEXTS)) {
    router.get(`${NOTICE_PATH}/${name}`, (request, response) => {
      const language = pickLanguage(request.acceptsLanguages());
      const message = translatorFor(language)(textKey, { provider: context.settings.OIDC_LABEL });
      response.vary('Accept-Language').send(renderSignInNotice({ language, message }));
    });
  }
  return router;
}
