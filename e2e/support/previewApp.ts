import type {Locator, Page} from '@playwright/test';

import type {} from '../../dev/preview/AutomationBridge';
import type {StackRoutes, TabRoutes} from '../../src/navigation/types';
import type {Account} from './apiClient';

/** Drives the app in the preview. `window.aclara.services` holds the fakes. */
export class PreviewApp {
  constructor(private readonly page: Page) {}

  /** Starts the app with what the device has stored: Welcome, the first time. */
  async launch() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.aclara?.navigation.isReady());
  }

  async launchAsVisitor() {
    await this.launch();
    await this.page.evaluate(() => window.aclara.enterApp());
  }

  async launchAs({accessToken, refreshToken, patient}: Account) {
    await this.launch();
    await this.page.evaluate(session => window.aclara.enterApp(session), {
      accessToken,
      refreshToken,
      patient,
    });
  }

  async openScreen<Name extends keyof StackRoutes>(
    name: Name,
    params?: StackRoutes[Name],
  ) {
    await this.page.evaluate(
      payload => window.aclara.navigation.dispatch({type: 'PUSH', payload}),
      {name, params} as object,
    );
  }

  async openTab(name: keyof TabRoutes) {
    await this.page.evaluate(
      screen =>
        window.aclara.navigation.navigate('Home', {screen}, {pop: true}),
      name,
    );
  }

  async setOffline(isOffline: boolean) {
    await this.page.evaluate(
      value => window.aclara.services.network.isConnected.setValue(!value),
      isOffline,
    );
  }

  /** Like `page.getByText`, without the hidden screens lower in the stack. */
  getByText(text: string | RegExp, options?: {exact?: boolean}): Locator {
    return this.page.getByText(text, options).filter({visible: true});
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  /** Answers the next requests to the API path `pathname` with a server error. */
  async failRequests(pathname: string) {
    await this.page.route(matchApiPath(pathname), route =>
      route.fulfill({status: 500, json: {errorCode: 'internal_error'}}),
    );
  }

  /** Leaves requests to `pathname` unanswered, until the app's timeout ends them. */
  async timeOutRequests(pathname: string) {
    await this.page.route(matchApiPath(pathname), () => {});
  }

  /** Leaves requests to `pathname` pending with no timeout, which keeps a skeleton on screen. */
  async holdRequests(pathname: string) {
    await this.page.addInitScript(disableRequestTimeouts);
    await this.page.evaluate(disableRequestTimeouts);
    await this.timeOutRequests(pathname);
  }

  async restoreRequests() {
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
  }
}

/** Runs in the page, where axios leaves its timeout to `XMLHttpRequest`. */
function disableRequestTimeouts() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});
}

function matchApiPath(pathname: string) {
  return (url: URL) => url.pathname === `/server${pathname}`;
}
