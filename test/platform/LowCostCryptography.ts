import {QuickCryptography} from '@platform/native/QuickCryptography';

/** The real cost takes about 300 ms per key. The known-answer tests cover it. */
export class LowCostCryptography extends QuickCryptography {
  deriveScryptKey(parameters) {
    return super.deriveScryptKey({...parameters, cost: 16});
  }
}
