import {Children, Fragment, isValidElement, type ReactNode} from 'react';

import {Divider} from '../atoms/Divider';

/** Renders its children with a divider between each two. */
export function DividedList({children}: {children: ReactNode}) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}
