import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeBillingResult = {
  /** One of the `status` values of `BillingResult`. */
  status: string;
  transactionId?: string;
};

export interface Spec extends TurboModule {
  getPrice(): Promise<string>;
  purchase(): Promise<NativeBillingResult>;
  restore(): Promise<NativeBillingResult>;
  checkEntitlement(): Promise<NativeBillingResult>;
  readonly onTransaction: CodegenTypes.EventEmitter<NativeBillingResult>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PegboardBilling');
