import type {PropsWithChildren, ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {CategoryTile} from '../../../components/CategoryTile';
import {FormTextField} from '../../../components/FormTextField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {CATEGORY_TYPES} from '../../../constants/categories';
import type {CategoryFormValues} from '../../../hooks/categories/categoryForm';
import {useCategoryNameRules} from '../../../hooks/categories/useCategoryNameRules';
import {ColourPicker} from './ColourPicker';
import {IconPicker} from './IconPicker';

function FieldGroup({
  label,
  children,
}: PropsWithChildren<{label: string}>): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function CategoryFields({
  control,
}: {
  control: Control<CategoryFormValues>;
}): ReactElement {
  const {t} = useTranslation(['categories', 'common']);
  const nameRules = useCategoryNameRules();
  const {field: typeField} = useController({control, name: 'type'});
  const {field: colourField} = useController({control, name: 'colour'});
  const {field: iconField} = useController({control, name: 'icon'});

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={nameRules}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        enterKeyHint="done"
        trailing={
          <CategoryTile
            category={{icon: iconField.value, colour: colourField.value}}
          />
        }
      />
      <FieldGroup label={t('form.type')}>
        <SegmentedControl
          label={t('form.type')}
          options={CATEGORY_TYPES.map(type => ({
            value: type,
            label: t(`common:categoryTypes.${type}`),
          }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
        <AppText variant="secondary">
          {t(`typeDescriptions.${typeField.value}`)}
        </AppText>
      </FieldGroup>
      <FieldGroup label={t('form.colour')}>
        <ColourPicker
          value={colourField.value}
          onChange={colourField.onChange}
        />
      </FieldGroup>
      <FieldGroup label={t('form.icon')}>
        <IconPicker
          value={iconField.value}
          colour={colourField.value}
          onChange={iconField.onChange}
        />
      </FieldGroup>
    </>
  );
}
