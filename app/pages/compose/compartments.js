import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_COMPARTMENTS, SLOT_COUNT } from '../../../protocol/limits.js';
import Button from '../../components/button';
import ConfirmDialog from '../../components/confirm_dialog';
import LimitLines from '../../components/limit_lines';
import { useDraftField } from '../../state/draft_store';
import Compartment from './compartment';

export default function Compartments() {
    const { t } = useTranslation();
    const { value: compartments, onChange } = useDraftField('compartments');
    const [doomed, setDoomed] = useState(null);
    const remove = (index) => onChange(compartments.filter((_, at) => at !== index));
    const askToRemove = (index) => (compartments[index].text ? setDoomed(index) : remove(index));

    return (
        <>
            {compartments.map((compartment, index) => (
                <Compartment
                    key={index}
                    index={index}
                    value={compartment}
                    onChange={(changed) =>
                        onChange(compartments.map((old, at) => (at === index ? changed : old)))
                    }
                    onRemove={compartments.length > MIN_COMPARTMENTS ? () => askToRemove(index) : null}
                />
            ))}
            {compartments.length < SLOT_COUNT && (
                <Button
                    kind="quiet"
                    icon="plus"
                    label={t('compose.add_compartment')}
                    onPress={() => onChange([...compartments, { text: '', passphrase: '' }])}
                />
            )}
            <LimitLines lines={[t('limits.double_strength'), t('limits.double_shared')]} />
            {doomed !== null && (
                <ConfirmDialog
                    title={t('compose.remove_title')}
                    message={t('compose.remove_message')}
                    confirmLabel={t('compose.remove')}
                    onConfirm={() => remove(doomed)}
                    onClose={() => setDoomed(null)}
                />
            )}
        </>
    );
}
