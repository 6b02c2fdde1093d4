// The names and parameters that useNavigation() accepts. JSDoc cannot declare a global type.
declare namespace ReactNavigation {
  interface RootParamList {
    Tabs: { screen: string; params?: object } | undefined;
    TaskDetail: { id: string };
    CheckIn: { id: string };
    RecordVisit: { id: string };
    CaseDetail: { id: string };
    [name: string]: object | undefined;
  }
}
