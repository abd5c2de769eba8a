import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RouteParams } from '../../Models/Route';

export const Stack = createNativeStackNavigator<RouteParams>();
