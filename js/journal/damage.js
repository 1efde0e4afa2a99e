/** Whether SQLite found the file damaged. That can show long after opening, which reads only the first page. */
export const isDamage = error => /disk image is malformed|file is not a database/.test(error?.message);
