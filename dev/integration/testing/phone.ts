import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import axios, {type AxiosAdapter, AxiosError} from 'axios';
import initSqlJs from 'sql.js';

import type {ValidReportValues} from '../../../app/features/reports/data/localReport';
import {getListedReports} from '../../../app/features/reports/data/reportQueries';
import {getReportQueue} from '../../../app/features/reports/data/reportQueue';
import {reportSyncTask} from '../../../app/features/reports/data/reportSyncTask';
import {buildReportValues} from '../../../app/features/reports/testing/reportFixtures';
import {createAppServices} from '../../../app/services/appServices';
import {buildJpeg} from '../../../server/testing/fakes';
import {createFakePlatform} from '../../platform/fakePlatform';

const sqlJs = await initSqlJs();
const photoBytes = new Uint8Array(await buildJpeg());

export type NetworkFault = 'dropRequest' | 'dropResponse' | 'captivePortal';

/** The app's real services on a fake device, without screens. */
export class Phone {
  readonly platform;
  services;
  /** Each request takes the first entry. Null, or an empty list, lets it pass. */
  networkFaults: (NetworkFault | null)[] = [];

  constructor(apiUrl: string) {
    this.platform = {
      ...createFakePlatform(sqlJs, apiUrl),
      httpAdapter: this.sendRequest,
    };
    this.services = this.createServices();
  }

  /** Keeps the database, the files and the keychain. */
  restart(apiUrl = this.platform.apiUrl): void {
    this.platform.apiUrl = apiUrl;
    this.services = this.createServices();
  }

  /** Downloads content, sends the queued reports and refreshes the sent ones. */
  async sync(): Promise<void> {
    await this.services.sync.run('manual');
    await this.services.jobs.waitUntilIdle();
  }

  /** Returns the report's localId. */
  queueReport({
    photoCount = 0,
    ...overrides
  }: Partial<ValidReportValues> & {photoCount?: number} = {}): string {
    const localId = buildUuid();
    const photoPaths = Array.from(
      {length: photoCount},
      (_, index) => `${localId}/${index}.jpg`,
    );
    for (const path of photoPaths)
      this.platform.files.writeFile(path, photoBytes);
    getReportQueue(this.services).enqueue(
      localId,
      buildReportValues({photoPaths, ...overrides}),
    );
    return localId;
  }

  sendReports(): Promise<void> {
    return getReportQueue(this.services).send();
  }

  /** Returns the oldest first. */
  getReportStates(): string[] {
    return getListedReports(this.platform.database)
      .map(report => report.state)
      .reverse();
  }

  private createServices() {
    return createAppServices(this.platform, [reportSyncTask]);
  }

  private get sendRequest(): AxiosAdapter {
    return async config => {
      const fault = this.networkFaults.shift();
      if (!fault) return axios.getAdapter('http')(config);
      if (fault === 'captivePortal') {
        return {
          status: 200,
          statusText: 'OK',
          headers: {'content-type': 'text/html'},
          data: '<h1>Sign in</h1>',
          config,
        };
      }
      if (fault === 'dropResponse') await axios.getAdapter('http')(config);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
  }
}
