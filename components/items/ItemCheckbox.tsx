import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { selectIsItemChecked } from '@/store/selectors';

import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';
import { useItemActions } from './useItemActions';

interface ItemCheckboxProps {
  item: BagItem;
  style: StyleProp<ViewStyle>;
}

/** The only part of an item's row that renders when the item is checked. */
export function ItemCheckbox({ item, style }: ItemCheckboxProps): ReactElement {
  const language = useLanguage();
  const isChecked = useAppStore(state => selectIsItemChecked(state, item.id));
  const { toggleItem } = useItemActions(item);
  return (
    <Touchable
      role="checkbox"
      aria-label={item.text[language].title}
      aria-checked={isChecked}
      onPress={() => toggleItem()}
      style={style}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
