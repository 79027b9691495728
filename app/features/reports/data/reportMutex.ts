import type {AppServices} from '../../../services/appServices';
import {memoizeByOwner} from '../../../services/memoizeByOwner';
import {createMutex, type Mutex} from '../../../services/mutex';

/** Each request whose response is stored holds this mutex, so that an older response never overwrites a newer change. */
export const getReportMutex = memoizeByOwner<AppServices, Mutex>(createMutex);
