/** The network proxy's address: the page's `apiUrl` parameter, or else the one that `npm run dev` passes to Metro. */
export const previewApiUrl =
  new URLSearchParams(location.search).get('apiUrl') ??
  String(process.env.EXPO_PUBLIC_PREVIEW_API_URL);
