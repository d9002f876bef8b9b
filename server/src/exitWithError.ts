/** Ends a command with one line. A refused connection to several addresses has a code and no message. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(error.message || `cannot connect to DATABASE_URL: ${error.code}`);
  process.exit(1);
}
