import { Upload } from 'lucide-react';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { Button } from './Button';
import styles from './FileDrop.module.css';

interface PickerProps {
  label: string;
  accept: string;
  multiple?: boolean;
  variant?: 'primary' | 'secondary';
  onFiles: (files: File[]) => void;
}

/** A button that opens the system's file chooser. */
export function FileButton({ label, accept, multiple, variant, onFiles }: PickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button variant={variant} icon={Upload} onClick={() => input.current?.click()}>
        {label}
      </Button>
      <input
        ref={input}
        type="file"
        hidden
        accept={accept}
        multiple={multiple}
        onChange={({ currentTarget }) => {
          if (currentTarget.files?.length) onFiles([...currentTarget.files]);
          // So that choosing the same file again, after mending it, counts as a change.
          currentTarget.value = '';
        }}
      />
    </>
  );
}

/** An area to drop files on, with the button for those who would rather choose them. */
export function FileDrop({ title, hint, ...picker }: PickerProps & { title: string; hint: string }): ReactElement {
  const [over, setOver] = useState(false);
  const hover = (event: DragEvent): void => {
    event.preventDefault();
    setOver(event.type === 'dragover');
  };
  const drop = (event: DragEvent): void => {
    hover(event);
    if (event.dataTransfer.files.length > 0) picker.onFiles([...event.dataTransfer.files]);
  };

  return (
    <div className={styles.drop} data-over={over} onDragOver={hover} onDragLeave={hover} onDrop={drop}>
      <div>
        <h2>{title}</h2>
        <p className="caption">{hint}</p>
      </div>
      <FileButton {...picker} />
    </div>
  );
}
