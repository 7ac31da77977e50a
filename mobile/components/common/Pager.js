import { IconButton } from './IconButton';
import { Row } from './Row';
import { Heading } from './Text';

/** A period's name between two arrows. `previous` and `next` are `{label, onPress}`. */
export function Pager({ title, previous, next }) {
  return (
    <Row gap={0}>
      <IconButton icon="chevron-back" {...previous} />
      <Heading fill centred>
        {title}
      </Heading>
      <IconButton icon="chevron-forward" {...next} />
    </Row>
  );
}
