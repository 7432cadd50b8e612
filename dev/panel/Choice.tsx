import {type ReactElement, useReducer} from 'react';

interface Props<State, Key extends keyof State> {
  label: string;
  /** The stand-in's own state, which is changed in place. */
  state: State;
  field: Key;
  options: (State[Key] & string)[];
  onChange?(): void;
}

export const Choice = <State, Key extends keyof State>({
  label,
  state,
  field,
  options,
  onChange,
}: Props<State, Key>): ReactElement => {
  const [, redraw] = useReducer(count => count + 1, 0);
  const choose = (index: number): void => {
    state[field] = options[index];
    redraw();
    onChange?.();
  };
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={String(state[field])}
        onChange={event => choose(event.target.selectedIndex)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
};
