import { payoutEndedJob } from './payouts';
import { consumeJob } from './purchases';
import { refundPollJob } from './storeRefunds';

export const walletJobs = [consumeJob, refundPollJob, payoutEndedJob];
