import {type FC, memo, useCallback, useLayoutEffect, useRef} from 'react';

/** Like `memo`, except that a new `onPress` alone is no reason to render again. */
export const memoWithPress = <Props extends {onPress(): unknown}>(
  Control: FC<Props>,
): FC<Props> => {
  const Memoised: FC<Props> = memo(Control);
  return function WithLatestPress(props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => {
      latest.current = props.onPress;
    });
    const onPress = useCallback(() => latest.current(), []);
    return <Memoised {...props} onPress={onPress} />;
  };
};
