import { useState } from 'react';
import TextField from './text_field';

/** Keeps the text as typed for as long as it means `value`. `parse` gives the number, valid or not. */
export default function NumberField({ value, onChange, parse, ...props }) {
    const [typed, setTyped] = useState(null);
    const text =
        typed !== null && Object.is(parse(typed), value)
            ? typed
            : String(Number.isFinite(value) ? value : '');

    function type(next) {
        setTyped(next);
        onChange(parse(next));
    }

    return <TextField inputMode="numeric" selectTextOnFocus {...props} value={text} onChangeText={type} />;
}
