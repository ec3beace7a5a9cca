/** Returns a `fetch` that keeps cookies and follows no redirect. With `form`, it sends a POST. */
export function createCookieClient() {
  const cookies = new Map<string, string>();
  return async (url: URL, form?: Record<string, string>) => {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
    return response;
  };
}
