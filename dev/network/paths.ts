export const CONNECTIVITY_PATH = '/_preview/connectivity';
