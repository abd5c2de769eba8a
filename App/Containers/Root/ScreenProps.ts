import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RouteName, RouteParams } from '../../Models/Route';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export function useRoutes(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
