/** The school's server, such as 'https://kymo.school.example', for a phone build. Without one, the app asks. */
export const BUILT_IN_SERVER_ADDRESS: string | null = null;
