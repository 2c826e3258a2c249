export default {
    title: "Scan text",
    allowCamera: "Allow camera",
    gallery: "Choose from gallery",
    newPhoto: "New photo",
    cameraStates: {
        undetermined: {
            title: "Look up words from a photo",
            message: "Point the camera at a page, a sign or a menu. The photo never leaves your phone.",
        },
        denied: {
            title: "Slovko can’t use the camera",
            message: "Allow the camera to take a photo, or choose one that you already have.",
        },
        blocked: {
            title: "Camera access is off",
            message: "Turn it on under Permissions in system settings, or choose a photo that you already have.",
        },
        failed: { title: "The camera didn’t start", message: "Another app may be using it." },
    },
    imageFailed: {
        camera: "Couldn’t take the photo. Try again.",
        gallery: "Couldn’t open that image. Choose another one.",
    },
    viewfinder: {
        hint: "Hold the phone steady, with the text level.",
        takePhoto: "Take photo",
        torchOn: "Turn flashlight on",
        torchOff: "Turn flashlight off",
    },
    crop: {
        hint: "Drag the corners around the text.",
        reset: "Reset",
        confirm: "Read text",
        failed: "Couldn’t read the photo. Try again, or take a new one.",
        corners: {
            topLeft: "Top left corner",
            topRight: "Top right corner",
            bottomLeft: "Bottom left corner",
            bottomRight: "Bottom right corner",
        },
    },
    noText: {
        title: "No text found",
        message: "Move closer, add light and keep the page flat. Printed text works best.",
        changeCrop: "Change the crop",
    },
    result: {
        toast_one: "{{count}} word recognized",
        toast_other: "{{count}} words recognized",
        photo: "Your photo, with the recognized text outlined",
        glossAll: "Gloss all text",
        documentTitle: "Scanned text",
        zoomIn: "Zoom in",
        zoomOut: "Zoom out",
    },
};
