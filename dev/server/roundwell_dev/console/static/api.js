/** Calls a route under /dev. Rejects with the server's message. */
export async function callDevApi(method, path, body) {
  const response = await fetch(`/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const result = response.status === 204 ? undefined : await response.json();
  if (response.ok) return result;
  const fieldErrors = result.errors?.map(({ field, message }) => `${field}: ${message}`);
  throw new Error(fieldErrors?.join('; ') ?? result.message);
}
