import { PROVIDER_NAMES, type Provider } from '@smart-trainer/core/account/uploads';
import { createInstance } from 'i18next';
import words from './confirmationPage.json' with { type: 'json' };

// It escapes what it fills in, so the rider's email address stays text.
const i18n = createInstance();
void i18n.init({ lng: 'en', initAsync: false, resources: { en: { translation: words } } });

/**
 * Asks whose approval this is. The form posts to the page's own address, which holds the provider's
 * code: only this browser knows that, so nobody else can answer in its place.
 */
export function confirmationPage(provider: Provider, email: string, state: string) {
  const say = (key: keyof typeof words) =>
    i18n.t(key, { provider: PROVIDER_NAMES[provider], email });
  const refusal = new URLSearchParams({ state, error: 'access_denied' });
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${say('title')}</title>
<style>
  :root { color-scheme: dark; background: Canvas; font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  main { max-width: 450px; margin: 15vh auto; padding: 0 20px }
  button, a { display: block; box-sizing: border-box; width: 100%; padding: 14px; font: inherit; text-align: center }
  button { border: 0; border-radius: 28px; background: CanvasText; color: Canvas; font-weight: 700 }
</style>
<main>
  <h1>${say('title')}</h1>
  <p>${say('question')}</p>
  <p>${say('caution')}</p>
  <form method="post"><button>${say('confirm')}</button></form>
  <a href="?${refusal}">${say('cancel')}</a>
</main>
</html>`;
}
