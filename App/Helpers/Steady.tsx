import { memo, useCallback, useLayoutEffect, useRef, type ComponentType, type ReactElement } from 'react';

type Handler = (...values: unknown[]) => unknown;

/** Like `memo`, but a new function for the `handler` prop, as every render of a parent makes, is no change. */
export function steady<Props extends object>(
  handler: keyof Props,
  Component: ComponentType<Props>,
): ComponentType<Props> {
  const Kept = memo(Component) as ComponentType<Props>;
  return function Steady(props: Props): ReactElement {
    const given = props[handler] as Handler | undefined;
    const latest = useRef(given);
    useLayoutEffect(() => void (latest.current = given));
    const lasting = useCallback<Handler>((...values) => latest.current?.(...values), []);
    return <Kept {...props} {...(given && { [handler]: lasting })} />;
  };
}
