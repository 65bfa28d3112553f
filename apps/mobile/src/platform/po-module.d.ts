declare module '*.po' {
  const catalogue: import('@bike/messages/i18n').Catalogue;
  export default catalogue;
}
