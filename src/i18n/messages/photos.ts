import { defineMessages } from '../defineMessages';

export const photos = defineMessages(
  {
    title: 'Photos',
    countOfMax: '{{current}} of {{max}}',
    photo: 'Your photo',
    camera: 'Take a photo',
    library: 'Choose photos',
    remove: 'Remove photo',
    reload: 'Load the photo again',
    uploading: 'Uploading photo',
    retryUpload: 'Upload the photo again',
    uploadFailed: 'A photo did not upload. {{reason}}',
    pickingFailed: 'We could not open that photo. Try another one.',
    denied: 'Camera access is off. Choose from your photos, or carry on without any.',
  },
  {
    title: 'الصور',
    countOfMax: '{{current}} من {{max}}',
    photo: 'صورتك',
    camera: 'التقاط صورة',
    library: 'اختيار صور',
    remove: 'حذف الصورة',
    reload: 'إعادة عرض الصورة',
    uploading: 'جارٍ رفع الصورة',
    retryUpload: 'إعادة رفع الصورة',
    uploadFailed: 'لم تُرفع إحدى الصور. {{reason}}',
    pickingFailed: 'تعذّر فتح الصورة. جرّب صورة أخرى.',
    denied: 'إذن الكاميرا غير مفعّل. اختر من صورك أو تابع بدون صور.',
  },
);
