/** Returns the accessors of the web session cookie. Over HTTPS its `__Host-` prefix locks it to this origin. */
export function createSessionCookie({ publicUrl }) {
  const secure = publicUrl.startsWith('https:');
  const name = `${secure ? '__Host-' : ''}roadlark_session`;
  const options = { httpOnly: true, sameSite: 'strict', secure, path: '/' };
  return {
    readToken: (request) => request.cookies[name],
    writeToken: (response, { token, lifetimeMs }) => response.cookie(name, token, { ...options, maxAge: lifetimeMs }),
    clearToken: (response) => response.clearCookie(name, options),
  };
}
