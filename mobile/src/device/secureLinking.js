/** Returns `linking` with every web address opened over HTTPS; a competitor's feed can link to plain HTTP. */
export const createSecureLinking = (linking) => ({
  ...linking,
  openUrl: (url) => linking.openUrl(url.replace(/^http:/i, 'https:')),
});
