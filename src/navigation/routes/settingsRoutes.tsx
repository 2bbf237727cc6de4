export type SettingsParamList = {About: undefined};

export const settingsRoutes = <></>;
