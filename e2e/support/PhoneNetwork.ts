import type {Page, Request, Route} from '@playwright/test';

import {CONNECTIVITY_PATH} from '../../dev/network/paths';

const LONG_POLL_PATH = '/push/messages';

/** Observes and disturbs one phone's API requests. A `path` matches each request whose path starts with it. */
export class PhoneNetwork {
  /** `METHOD /path` of each request so far, without long polls. */
  readonly requestLog: string[] = [];
  private readonly pendingRequests = new Set<Request>();
  private readonly stalledRoutes: Route[] = [];
  private readonly handlersByPath = new Map<
    string,
    (route: Route) => unknown
  >();

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page.on('request', request => {
      const {origin, pathname} = new URL(request.url());
      if (origin !== apiUrl || pathname === LONG_POLL_PATH) return;
      this.requestLog.push(`${request.method()} ${pathname}`);
      this.pendingRequests.add(request);
    });
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    // A request whose error body the app never reads does not finish.
    page.on('response', response => {
      if (!response.ok()) this.pendingRequests.delete(response.request());
    });
    page.on('framenavigated', frame => {
      if (frame === page.mainFrame()) this.pendingRequests.clear();
    });
  }

  getPendingUrls(): string[] {
    return [...this.pendingRequests].map(request => request.url());
  }

  /** Holds requests until `restore`, which shows a loading state. */
  stall(path: string): Promise<void> {
    return this.intercept(path, route => {
      this.pendingRequests.delete(route.request());
      this.stalledRoutes.push(route);
    });
  }

  /** Answers requests with an error response. */
  fail(
    path: string,
    {status = 500, code = 'internal_error'} = {},
  ): Promise<void> {
    return this.intercept(path, route =>
      route.fulfill({
        status,
        headers: {'access-control-allow-origin': '*'},
        json: {code, message: 'Simulated failure'},
      }),
    );
  }

  /** Drops requests, as when the phone has a network but the server is unreachable. */
  drop(path = '/'): Promise<void> {
    return this.intercept(path, route => route.abort());
  }

  /** Ends each disturbance and lets the held requests continue. */
  async restore(): Promise<void> {
    this.handlersByPath.clear();
    await Promise.all(
      this.stalledRoutes.splice(0).map(route => {
        if (!route.request().failure())
          this.pendingRequests.add(route.request());
        return route.continue();
      }),
    );
  }

  private async intercept(
    path: string,
    handleRoute: (route: Route) => unknown,
  ) {
    this.handlersByPath.set(path, handleRoute);
    await this.page.route(
      url =>
        url.href.startsWith(this.apiUrl + path) &&
        !url.pathname.startsWith(CONNECTIVITY_PATH),
      route => {
        const handler = this.handlersByPath.get(path);
        return handler ? handler(route) : route.fallback();
      },
    );
  }
}
