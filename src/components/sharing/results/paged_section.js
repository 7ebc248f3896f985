import {useState} from 'react';
import {t} from '../../../i18n';
import {Section} from '../../cells/section';
import {Button} from '../../controls/button';

const PAGE_ROW_COUNT = 50;

/** A Section that shows `initialCount` of `items`, and more on request. */
export function PagedSection({items, initialCount, renderItem, ...props}) {
  const [shownCount, setShownCount] = useState(initialCount);
  const count = Math.min(items.length - shownCount, PAGE_ROW_COUNT);
  return (
    <Section {...props}>
      {items.slice(0, shownCount).map(renderItem)}
      {count > 0 && (
        <Button
          label={t('sharing.results.showMore', {count})}
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
