export {ProGateProvider, useProGate} from './gate';
export {restore, subscriptionSaga} from './saga';
