/** A page of the manual as HTML, without its title. See `manualPages` in vite.config.ts. */
declare module '*.md' {
  const html: string;
  export default html;
}
