import escapeHtml from 'escape-html';

export type TestLogin = { subject: string; name: string; description: string };
export type LoginGroup = { title: string; logins: TestLogin[] };

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to Roundwell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/theme.css" />
  </head>
  <body><main class="narrow">${content}</main></body>
</html>`;
}

function getInitials(name: string): string {
  const words = name.split(' ');
  return [words.at(0), words.at(-1)].map((word) => word?.charAt(0).toUpperCase()).join('');
}

function renderLogin({ subject, name, description }: TestLogin): string {
  return `<button class="row" name="subject" value="${escapeHtml(subject)}">
    <span class="avatar" aria-hidden="true">${escapeHtml(getInitials(name))}</span>
    <span class="grow"><strong>${escapeHtml(name)}</strong>
    <small>${escapeHtml(description)}</small></span>
  </button>`;
}

function renderGroup({ title, logins }: LoginGroup): string {
  return `<h2>${escapeHtml(title)}</h2>
    <form method="post" class="card list">${logins.map(renderLogin).join('')}</form>`;
}

export function renderLoginPage(groups: LoginGroup[]): string {
  return renderPage(`
    <p class="eyebrow">Test identity provider</p>
    <h1>Who is signing in?</h1>
    <p class="muted">This page stands in for your organisation's sign-in page.</p>
    ${groups.map(renderGroup).join('')}
    <h2>Another account</h2>
    <form method="post" class="card inline">
      <label class="grow">Account name<input name="subject" required autocapitalize="off" /></label>
      <button class="button">Continue</button>
    </form>
    <form method="post"><button class="button secondary wide">Refuse sign-in</button></form>`);
}

export function renderErrorPage(message: string): string {
  return renderPage(`
    <p class="eyebrow">Test identity provider</p>
    <h1>Sign-in can't continue</h1>
    <p class="muted">${escapeHtml(message)}</p>
    <p>Close this window and sign in again.</p>`);
}
