/** The asm.js build needs no WebAssembly, which Hermes lacks. */
declare module 'sql.js/dist/sql-asm.js' {
  export { default } from 'sql.js';
}
