// The declarations that JSDoc cannot make.

declare module 'moment/locale/*';

declare module '*.woff2' {
  const asset: string;
  export = asset;
}

declare namespace ReactNavigation {
  /** The names and parameters that useNavigation() accepts. */
  interface RootParamList {
    Tabs: { screen: string; params?: object } | undefined;
    TaskDetail: { id: string };
    CheckIn: { id: string; arrives?: boolean };
    RecordVisit: { id: string };
    CaseDetail: { id: string };
    [name: string]: object | undefined;
  }
}
