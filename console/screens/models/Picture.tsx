import { ImageOff } from 'lucide-react';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import styles from './Models.module.css';

/** A picture in a portrait frame, or a placeholder when it cannot be shown. `children` lie on its top edge. */
export function Picture({ children, ...image }: ComponentProps<'img'> & { children?: ReactNode }): ReactElement {
  const [broken, setBroken] = useState(false);
  return (
    <div className={styles.picture}>
      {broken ? <ImageOff /> : <img loading="lazy" onError={() => setBroken(true)} {...image} />}
      <div>{children}</div>
    </div>
  );
}
