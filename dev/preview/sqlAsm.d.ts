/** The asm.js build needs no separate WebAssembly file. */
declare module 'sql.js/dist/sql-asm.js' {
  export { default } from 'sql.js';
}
