/** The sample data belongs to the first. */
export const TEST_LOGINS = ['organizer', 'referee'] as const;

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; background: #15171c; color: #f3f4f6; margin: 0 }
  main { max-width: 340px; margin: 0 auto; padding: 32px 20px }
  main, form { display: grid; gap: 12px }
  h1, p { margin: 0 }
  p { color: #a6adba }
  button, input { font: inherit; min-height: 48px; padding: 0 16px; border: 0; border-radius: 14px; background: #2d323d; color: inherit }
  button { font-weight: 600; cursor: pointer }
  button[name=login] { background: #ffc53d; color: #15171c }`;

const renderPage = (content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test login</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  <h1>Test login</h1>
  ${content}
</main>
</html>`;

export const LOGIN_PAGE = renderPage(`
  <p>For development only. Any name is an account, and ${TEST_LOGINS[0]} owns the sample tournament.</p>
  <form method="post">
    ${TEST_LOGINS.map((login) => `<button name="login" value="${login}">${login}</button>`).join('')}
  </form>
  <form method="post">
    <label for="login">Another name</label>
    <input id="login" name="login" required maxlength="60" autocapitalize="none">
    <button>Continue</button>
  </form>
  <form method="post"><button>Refuse</button></form>`);

/** `form` is oidc-provider's hidden form, whose id is `op.logoutForm`. */
export const renderSignOutPage = (form: string) =>
  renderPage(`${form}<button form="op.logoutForm" name="logout" value="yes">Sign out</button>`);

export const SIGNED_OUT_PAGE = renderPage('<p>Signed out.</p>');
