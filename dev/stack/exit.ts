export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
